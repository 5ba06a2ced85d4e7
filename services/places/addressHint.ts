const HANGUL_OR_ROMAJI = /[가-힣]|[a-z]{3}/i;
/** Kanji before a number or an address unit. A building's name alone has neither. */
const JAPANESE_TOWN = /[一-鿿]\s*[\d区市町丁]/;

/** Whether `address` is in Hangul or romaji instead of Japanese, so that it cannot be geocoded. */
function isTransliteratedAddress(address: string): boolean {
  const text = address.normalize("NFKC");
  return HANGUL_OR_ROMAJI.test(text) && !JAPANESE_TOWN.test(text);
}

export function getAddressHint(address: string): string {
  return isTransliteratedAddress(address)
    ? "한글이나 영문 주소로는 위치를 찾을 수 없어요. 일본어 주소를 붙여 넣거나 지도에서 핀을 놓아 주세요"
    : "일본어 주소를 붙여 넣으면 위치를 찾아 드려요";
}
