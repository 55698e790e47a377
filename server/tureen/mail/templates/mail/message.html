{% load i18n tureen %}{% get_current_language_bidi as is_rtl %}<!doctype html>
<html lang="{% get_active_language %}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F3F8F8">
  <table role="presentation" dir="{{ is_rtl|yesno:'rtl,ltr' }}" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:560px;font:16px/24px Figtree,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;color:#0D1E19">
    <tr>
      <td style="padding:22px 28px;border-radius:24px 24px 0 0;background:#0C4A38;background-image:linear-gradient(150deg,#0C4A38,#12865F);color:#FFFFFF;font-size:18px;font-weight:700">{{ sender.name|isolate }}</td>
    </tr>
    <tr>
      <td style="padding:28px;border-radius:0 0 24px 24px;background:#FFFFFF">
        <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{{ content.heading }}</h1>
        {% for paragraph in content.paragraphs %}
          <p style="margin:0 0 14px;color:#475D56">{{ paragraph|linebreaksbr }}</p>
        {% endfor %}
        {% if content.code %}
          <p dir="ltr" style="margin:20px 0;padding:18px;border-radius:16px;background:#E3F6EC;color:#0C4A38;font-size:32px;font-weight:800;letter-spacing:8px;text-align:center">{{ content.code }}</p>
        {% endif %}
        {% if content.details %}
          <table role="presentation" cellpadding="0" cellspacing="0" style="width:100%;margin:18px 0;padding:10px 16px;border-radius:16px;background:#F3F8F8;font-size:14px">
            {% for label, value in content.details %}
              <tr>
                <td valign="top" style="padding:5px 0;color:#475D56">{{ label }}</td>
                <td align="{{ is_rtl|yesno:'left,right' }}" style="padding:5px 0;font-weight:600">{{ value|isolate }}</td>
              </tr>
            {% endfor %}
          </table>
        {% endif %}
        {% if content.link %}
          <p style="margin:22px 0 8px"><a href="{{ content.link.url }}" style="display:inline-block;padding:14px 28px;border-radius:999px;background:#12865F;color:#FFFFFF;font-weight:700;text-decoration:none">{{ content.link.label }}</a></p>
        {% endif %}
        {% if content.footnote %}
          <p style="margin:18px 0 0;color:#566D65;font-size:13px;line-height:18px">{{ content.footnote }}</p>
        {% endif %}
      </td>
    </tr>
  </table>
</body>
</html>
