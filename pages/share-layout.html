<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{title}} · 마이도</title>
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="마이도" />
    <meta property="og:locale" content="ko_KR" />
    <meta property="og:title" content="{{title}}" />
    <meta property="og:description" content="{{description}}" />
    <meta property="og:url" content="{{publicUrl}}{{pagePath}}" />
    {{#imagePath}}
    <meta property="og:image" content="{{publicUrl}}{{imagePath}}" />
    {{/imagePath}}
    <link rel="stylesheet" href="../../pages.css" />
  </head>
  <body>
    <main>
      <p class="brand">마이도</p>
      <h1>{{title}}</h1>
      <p class="note">{{description}}</p>
      {{>content}}
      <a class="button" href="maido://{{appPath}}">마이도 앱에서 열기</a>
    </main>
    <footer>
      <nav aria-label="앱과 안내 문서">
        {{#storeUrls.ios}}<a href="{{.}}">App Store에서 받기</a>{{/storeUrls.ios}}
        {{#storeUrls.android}}<a href="{{.}}">Google Play에서 받기</a>{{/storeUrls.android}}
        <a href="../../terms">이용약관</a>
        <a href="../../privacy">개인정보 처리방침</a>
      </nav>
    </footer>
  </body>
</html>
