@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url('../fonts/Figtree[wght].ttf');
}

:root {
  color-scheme: light dark;
  --direction: 1;
  --background: #f3f8f8;
  --surface: #ffffff;
  --surface-sunken: #e9f1f1;
  --text-primary: #0d1e19;
  --text-secondary: #475d56;
  --text-tertiary: #566d65;
  --text-link: #0f6f50;
  --text-on-selected: #ffffff;
  --primary: #12865f;
  --primary-subtle: #e3f6ec;
  --accent: #ffc21a;
  --selected: #0c4a38;
  --border: #dce6e7;
  --border-control: #7b928b;
  --border-focus: #12865f;
  --divider: #e9f1f1;
  --neutral-text: #475d56;
  --neutral-background: #e9f1f1;
  --success-text: #0f6f50;
  --success-background: #e3f6ec;
  --warning-text: #7a5200;
  --warning-background: #fff4d1;
  --danger-text: #b42318;
  --danger-background: #fdeeec;
  --info-text: #175ca8;
  --info-background: #e8f2fd;
  --gradient-header: linear-gradient(
    calc(150deg * var(--direction)),
    #0c4a38 0%,
    #0f6f50 56%,
    #12865f 78%,
    #1a9f6e 90%,
    #2bbe82 100%
  );
  --gradient-button: linear-gradient(
    calc(110deg * var(--direction)),
    #2bbe82 0%,
    #1a9f6e 10%,
    #12865f 25%,
    #0f6f50 58%,
    #0c4a38 100%
  );
  --shadow-card: 0 2px 10px rgba(13, 30, 25, 0.06);
  --shadow-button: 0 6px 16px rgba(18, 134, 95, 0.28);
  --shadow-sticky-bar: 0 -4px 16px rgba(13, 30, 25, 0.07);
  --card-border: 0px solid var(--border);
}

:root[dir='rtl'] {
  --direction: -1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #091611;
    --surface: #12261f;
    --surface-sunken: #1f3a30;
    --text-primary: #f4f9f9;
    --text-secondary: #b4c8c0;
    --text-tertiary: #9db5ac;
    --text-link: #72daaa;
    --text-on-selected: #07231a;
    --primary: #12865f;
    --primary-subtle: #174634;
    --accent: #ffc21a;
    --selected: #72daaa;
    --border: #27473b;
    --border-control: #6a8c7f;
    --border-focus: #2bbe82;
    --divider: #1f3d31;
    --neutral-text: #c2d4cd;
    --neutral-background: #1f3a30;
    --success-text: #72daaa;
    --success-background: #14402f;
    --warning-text: #ffd866;
    --warning-background: #383416;
    --danger-text: #ffb0a8;
    --danger-background: #402422;
    --info-text: #9ccbff;
    --info-background: #16334a;
    --gradient-header: linear-gradient(
      calc(150deg * var(--direction)),
      #082e23 0%,
      #0c523d 56%,
      #0f6f50 80%,
      #17a672 100%
    );
    --gradient-button: linear-gradient(
      calc(110deg * var(--direction)),
      #2bbe82 0%,
      #1a9f6e 10%,
      #12865f 25%,
      #0f6f50 100%
    );
    --shadow-card: none;
    --shadow-button: none;
    --shadow-sticky-bar: none;
    --card-border: 1px solid var(--border);
  }
}
