const MAX_PATTERN_COUNT = 300;
const SURROGATE = /[\ud800-\udfff]/;

const regExpByPattern = new Map<string, RegExp>();

/** Compiles `pattern` once for a run of keystrokes. Compiling takes longer than matching. */
export function compilePattern(pattern: string): RegExp {
  let regExp = regExpByPattern.get(pattern);
  if (!regExp) {
    if (regExpByPattern.size >= MAX_PATTERN_COUNT) regExpByPattern.clear();
    // The u flag slows compilation, and only a pattern with astral characters needs it.
    regExp = new RegExp(pattern, SURROGATE.test(pattern) ? "u" : "");
    regExpByPattern.set(pattern, regExp);
  }
  return regExp;
}
