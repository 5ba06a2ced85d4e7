<p class="note"><strong>{{email}}</strong> 주소로 {{code_digits}}자리 인증 코드를 보냈어요.</p>
<form method="post" action="confirm-deletion">
  <input type="hidden" name="request_id" value="{{request_id}}" />
  <input type="hidden" name="code_digits" value="{{code_digits}}" />
  <input type="hidden" name="email" value="{{email}}" />
  <label for="code">인증 코드</label>
  <input
    class="field"
    id="code"
    name="code"
    inputmode="numeric"
    autocomplete="one-time-code"
    aria-describedby="error"
    required
  />
  {{#error}}
  <p class="error" id="error" role="alert">{{error}}</p>
  {{/error}}
  <label class="checkbox">
    {{#delete_content}}
    <input type="checkbox" name="delete_content" checked />
    {{/delete_content}} {{^delete_content}}
    <input type="checkbox" name="delete_content" />
    {{/delete_content}} 내 글, 댓글, 채팅도 함께 삭제
  </label>
  <p class="note">삭제한 계정은 되돌릴 수 없어요.</p>
  <button class="danger">계정 영구 삭제</button>
</form>
<p class="note">
  메일이 오지 않았다면 스팸함을 확인하거나 <a href="delete-account">코드를 다시 받아 주세요</a>.
</p>
<section>
  <h2>삭제하면 이렇게 돼요</h2>
  {{>deletionEffects}}
</section>
