<section>
  {{#name_ja}}
  <h2 lang="ja">{{.}}</h2>
  {{/name_ja}}
  <p lang="ja">{{address}}</p>
  {{#phone}}
  <p><a href="tel:{{.}}">{{.}}</a></p>
  {{/phone}} {{#lines}}
  <p>{{.}}</p>
  {{/lines}}
</section>
{{#source}}
<p class="note">출처: {{name}} ({{asOf}} 기준)</p>
{{/source}}
