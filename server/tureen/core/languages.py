from django.utils import translation

LANGUAGE_NAMES = {
    "en": "English",
    "ar": "العربية",
    "da": "Dansk",
    "de": "Deutsch",
    "es": "Español",
    "fr": "Français",
    "hi": "हिन्दी",
    "it": "Italiano",
    "ja": "日本語",
    "ko": "한국어",
    "nl": "Nederlands",
    "pl": "Polski",
    "pt": "Português",
    "ru": "Русский",
    "sv": "Svenska",
    "tr": "Türkçe",
    "zh-Hans": "简体中文",
}
LANGUAGE_CHOICES = list(LANGUAGE_NAMES.items())
LANGUAGES_BY_DJANGO_CODE = {language.lower(): language for language in LANGUAGE_NAMES}


def get_active_language() -> str:
    """Return the active language as the API spells it: `zh-Hans` for Django's `zh-hans`."""
    return LANGUAGES_BY_DJANGO_CODE[str(translation.get_language()).lower()]
