<section role="status">
  {{#wasDeleted}}
  <h2>계정을 삭제했어요</h2>
  <p>
    남은 사진과 기록은 30일 안에 모두 지워져요. 휴대폰에 남은 기록은 앱을 열어 인터넷에 연결하거나
    앱을 지우면 사라져요.
  </p>
  <p>그동안 마이도를 이용해 주셔서 고마워요.</p>
  {{/wasDeleted}} {{^wasDeleted}}
  <h2>이 이메일로 가입한 계정이 없어요</h2>
  <p>이미 삭제했거나 다른 주소로 가입했을 수 있어요.</p>
  <p><a href="delete-account">다른 이메일로 확인하기</a></p>
  {{/wasDeleted}}
</section>
