{{#hotel}}
<section>
  <div class="plan-row">
    <div>
      <p class="note">숙소</p>
      <strong>{{name}}</strong>
    </div>
    <a href="{{directionsUrl}}" aria-label="{{name}} 길찾기">길찾기</a>
  </div>
</section>
{{/hotel}} {{#days}}
<section>
  <h2>{{heading}}</h2>
  <ol class="plan-stops">
    {{#stops}}
    <li>
      {{#transitUrl}}<a class="plan-leg" href="{{transitUrl}}">대중교통으로 가는 길</a
      >{{/transitUrl}}
      <div class="plan-row">
        <div>
          <strong>{{name}}</strong> {{#time}}<time class="note">{{time}}</time>{{/time}} {{#memo}}
          <p class="note plan-memo">{{memo}}</p>
          {{/memo}}
        </div>
        <a href="{{directionsUrl}}" aria-label="{{name}} 길찾기">길찾기</a>
      </div>
    </li>
    {{/stops}} {{^stops}}
    <li class="note">아직 담은 곳이 없어요</li>
    {{/stops}}
  </ol>
</section>
{{/days}} {{#costs}}
<section>
  <h2>경비</h2>
  <strong>{{total}}</strong>
  {{#transfers}}
  <div class="plan-row">
    <div>
      {{from_name}} → {{to_name}}
      <p class="note">정산할 돈</p>
    </div>
    <strong>{{money}}</strong>
  </div>
  {{/transfers}} {{#expenses}}
  <div class="plan-row">
    <div>
      {{title}}
      <p class="note">{{#day}}{{day}} · {{/day}}{{payer_name}} 결제</p>
    </div>
    <span>{{money}}</span>
  </div>
  {{/expenses}}
</section>
{{/costs}}
<a class="button secondary" href="{{calendarUrl}}">캘린더에 추가</a>
