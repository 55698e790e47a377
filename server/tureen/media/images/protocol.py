"""Constants that `decoding` shares with the `scaler` process. Neither can import the other and stay small."""

MAX_IMAGE_PIXELS = 50_000_000
EXIT_UNSUPPORTED = 3
EXIT_TOO_LARGE = 4
