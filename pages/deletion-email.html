<p class="note">
  가입한 이메일로 본인을 확인한 뒤 계정을 삭제해요. 앱의 마이 탭에서도 할 수 있어요.
</p>
<form method="post" action="delete-account">
  <label for="email">이메일</label>
  <input
    class="field"
    id="email"
    name="email"
    value="{{email}}"
    inputmode="email"
    autocomplete="email"
    autocapitalize="none"
    spellcheck="false"
    aria-describedby="error"
    required
  />
  {{#error}}
  <p class="error" id="error" role="alert">{{error}}</p>
  {{/error}}
  <button>코드 받기</button>
</form>
<section>
  <h2>삭제하면 이렇게 돼요</h2>
  {{>deletionEffects}}
</section>
