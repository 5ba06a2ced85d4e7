<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{title}} · 마이도</title>
    <link rel="stylesheet" href="pages.css" />
  </head>
  <body>
    <main>
      <p class="brand">마이도</p>
      <h1>{{title}}</h1>
      {{>content}}
    </main>
    <footer>
      <nav aria-label="안내 문서">
        <a href="terms">이용약관</a>
        <a href="privacy">개인정보 처리방침</a>
        <a href="delete-account">계정 삭제</a>
      </nav>
      {{#supportEmail}}
      <p>문의 <a href="mailto:{{supportEmail}}">{{supportEmail}}</a></p>
      {{/supportEmail}}
    </footer>
  </body>
</html>
