export const VOICE_NOTICE =
  "학습 음성은 원어민 녹음이 아닌 합성 음성이에요. 단어와 문장은 AI가 작성했고, 아직 원어민 검수를 받지 않았어요.";

/** The attribution that the voice's licence requires wherever the clips ship. */
export const VOICE_CREDIT =
  'HTS Voice "Mei", MMDAgent Project Team, © 2009-2013 Nagoya Institute of Technology, CC BY 3.0 (https://creativecommons.org/licenses/by/3.0/), pitch modified';
