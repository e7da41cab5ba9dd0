{% extends "pages/layout.html" %}
{% block title %}Sign job sheet {{ sheet.content.job_number }}{% endblock %}
{% block page_class %}signing-page{% endblock %}
{% block scripts %}<script type="module" src="../static/signing-form.js"></script>{% endblock %}
{% block content %}
<article>
  {% with is_interactive = true %}{% include "sheet/body.html" %}{% endwith %}
</article>

<section class="sign-off-forms" aria-label="Sign-off">
  <noscript><p class="error">Turn on JavaScript, or open this link in another browser, to sign or decline.</p></noscript>

  <form id="approve-form" method="post" action="{{ token }}/approve" novalidate>
    <div class="field">
      <label class="field-label" for="signer-name">Your name</label>
      <input id="signer-name" name="signerName" value="{{ signer_name }}" maxlength="{{ max_name_length }}"
        autocomplete="name" dir="auto" required aria-describedby="signer-name-error">
      <p id="signer-name-error" class="error" role="alert"></p>
    </div>
    <div class="field">
      <span id="signature-label" class="field-label">Your signature</span>
      <button id="clear-signature" class="text-button" type="button">Clear</button>
      <canvas id="signature" width="1200" height="520" role="img" tabindex="-1"
        aria-labelledby="signature-label" aria-describedby="signature-error"></canvas>
      <p id="signature-error" class="error" role="alert"></p>
    </div>
    <p class="caption hint">Signing confirms the visit. It does not approve any cost.</p>
    <p id="approve-form-error" class="error" role="alert"></p>
    <div class="actions">
      <button id="open-decline" class="button" type="button">Decline</button>
      <button class="button primary">
        <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M5 13.5l4.5 4.5L19 6.5"/></svg>
        Approve
      </button>
    </div>
  </form>

  <form id="decline-form" method="post" action="{{ token }}/decline" novalidate hidden>
    <div class="field">
      <label class="field-label" for="reason">Reason for declining</label>
      <textarea id="reason" name="reason" rows="5" maxlength="{{ max_reason_length }}" dir="auto" required
        aria-describedby="reason-error"></textarea>
      <p id="reason-error" class="error" role="alert"></p>
    </div>
    <p class="caption hint">The technician sees your reason and can send a corrected job sheet.</p>
    <p id="decline-form-error" class="error" role="alert"></p>
    <div class="actions">
      <button id="close-decline" class="button" type="button">Back</button>
      <button class="button destructive">Decline sheet</button>
    </div>
  </form>
</section>
{% endblock %}
