{% load i18n tureen %}{% get_current_language_bidi as is_rtl %}<!doctype html>
<html lang="{% get_active_language %}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ content.subject }}</title>
  {# The light theme is inline, because some mail clients drop this element. #}
  <style>
    @media (prefers-color-scheme: dark) {
      body, .details { background: #091611 !important; }
      .card { background: #12261F !important; }
      h1, .note, .value { color: #F4F9F9 !important; }
      .muted { color: #B4C8C0 !important; }
      .code, .note { background: #174634 !important; }
      .code, .contact a { color: #72DAAA !important; }
    }
  </style>
</head>
<body style="margin:0;padding:24px 12px;background:#F3F8F8">
  {# An inbox shows the first text of the body beside the subject. #}
  <div style="display:none">{{ content.paragraphs|first }}</div>
  <table role="presentation" dir="{{ is_rtl|yesno:'rtl,ltr' }}" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:560px;table-layout:fixed;overflow-wrap:break-word;font:16px/24px Figtree,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;color:#0D1E19">
    <tr>
      <td style="padding:20px 24px;border-radius:24px 24px 0 0;background:#0C4A38;background-image:linear-gradient({{ is_rtl|yesno:'-150deg,150deg' }},#0C4A38,#0F6F50 56%,#1A9F6E)">
        <table role="presentation" cellpadding="0" cellspacing="0">
          <tr>
            <td>
              {% if sender.logo_url %}
                <img src="{{ sender.logo_url }}" alt="" height="44" style="display:block;max-width:132px;border-radius:22px;background:#FFFFFF;object-fit:contain">
              {% else %}
                <div aria-hidden="true" style="width:44px;border-radius:22px;background:#FFFFFF;color:#0C4A38;font-weight:800;line-height:44px;text-align:center">{{ sender.name|initials }}</div>
              {% endif %}
            </td>
            <td style="padding:0 12px;color:#FFFFFF;font-size:18px;font-weight:700">{{ sender.name|isolate }}</td>
          </tr>
        </table>
      </td>
    </tr>
    <tr>
      <td class="card" style="padding:26px 24px 24px;border-radius:0 0 24px 24px;background:#FFFFFF">
        <h1 style="margin:0;font-size:20px;line-height:26px">{{ content.heading }}</h1>
        {% for paragraph in content.paragraphs %}
          <p class="muted" style="margin:12px 0 0;color:#475D56">{{ paragraph|linebreaksbr }}</p>
        {% endfor %}
        {% if content.note %}
          <p class="note" dir="auto" style="margin:16px 0 0;padding:14px 16px;border-radius:16px;background:#E3F6EC">{{ content.note|linebreaksbr }}</p>
        {% endif %}
        {% if content.code %}
          <p class="code" dir="ltr" style="margin:20px 0 0;padding:20px;border-radius:16px;background:#E3F6EC;color:#0C4A38;font-size:32px;font-weight:800;letter-spacing:8px;text-align:center">{{ content.code }}</p>
        {% endif %}
        {% if content.details %}
          <table class="details" role="presentation" cellpadding="0" cellspacing="0" style="width:100%;margin:20px 0 0;padding:10px;border-radius:16px;background:#F3F8F8;table-layout:fixed;font-size:14px;line-height:20px">
            {% for label, value in content.details %}
              <tr valign="top">
                <td class="muted" width="34%" style="padding:6px;color:#475D56">{{ label }}</td>
                <td class="value" align="{{ is_rtl|yesno:'left,right' }}" style="padding:6px;font-weight:600;white-space:pre-line">{{ value|isolate }}</td>
              </tr>
            {% endfor %}
          </table>
        {% endif %}
        {% if content.link %}
          <p style="margin:20px 0 0"><a href="{{ content.link.url }}" style="display:block;padding:14px 28px;border-radius:999px;background:#12865F;background-image:linear-gradient({{ is_rtl|yesno:'-110deg,110deg' }},#1A9F6E,#12865F 25%,#0C4A38);color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{ content.link.label }}</a></p>
        {% endif %}
        {% if content.footnote %}
          <p class="muted" style="margin:16px 0 0;color:#566D65;font-size:13px;line-height:18px;text-align:center">{{ content.footnote }}</p>
        {% endif %}
      </td>
    </tr>
    {% if sender.reply_to or sender.phone %}
      <tr>
        <td class="contact muted" align="center" style="padding:18px 24px 0;color:#566D65;font-size:13px;line-height:22px">
          {{ sender.name|isolate }}<br>
          {% if sender.reply_to %}<a href="mailto:{{ sender.reply_to|urlencode:'@' }}" style="display:inline-block;padding:0 6px;color:#0F6F50;font-weight:600;text-decoration:none">{{ sender.reply_to|isolate }}</a>{% endif %}
          {% if sender.phone %}<a href="tel:{{ sender.phone|cut:' '|urlencode:'+' }}" style="display:inline-block;padding:0 6px;color:#0F6F50;font-weight:600;text-decoration:none">{{ sender.phone|isolate }}</a>{% endif %}
        </td>
      </tr>
    {% endif %}
  </table>
</body>
</html>
