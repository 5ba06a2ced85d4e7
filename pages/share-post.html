{{#photoPaths}}
<img class="post-photo" src="../..{{.}}" alt="글에 첨부한 사진" loading="lazy" />
{{/photoPaths}}
<section>
  <p class="post-body">{{body}}</p>
</section>
{{#extras.length}}
<section>
  <dl>
    {{#extras}}
    <dt>{{label}}</dt>
    <dd>{{text}}</dd>
    {{/extras}}
  </dl>
</section>
{{/extras.length}}
