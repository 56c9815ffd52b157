/* The fonts and colors of the app's theme.ts and styles/tokens.ts. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/Manrope-Bold.ttf);
}
@font-face {
  font-family: Manrope;
  font-weight: 800;
  font-display: swap;
  src: url(fonts/Manrope-ExtraBold.ttf);
}

:root {
  color-scheme: light dark;
  --body-font: Inter, system-ui, sans-serif;
  --heading-font: Manrope, system-ui, sans-serif;
  --control-radius: 10px;
  --card-radius: 14px;
  --primary: #0b4f6c;
  --on-primary: #ffffff;
  --primary-tint: #e2eef3;
  --link: #126c93;
  --background: #faf9f6;
  --surface: #ffffff;
  --input-fill: #efede7;
  --border: #e3e1da;
  --text: #16212a;
  --muted: #566470;
  --success: #146b53;
  --success-tint: #dff2ea;
  --warning: #845400;
  --warning-tint: #fcf0d4;
  --error: #ae321c;
  --error-tint: #fbe6e1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #8ccfea;
    --on-primary: #06222f;
    --primary-tint: #16323f;
    --link: #5db9de;
    --background: #0e1317;
    --surface: #182026;
    --input-fill: #222c33;
    --border: #2b363e;
    --text: #eef2f4;
    --muted: #a2b0ba;
    --success: #6fd6b2;
    --success-tint: #12332a;
    --warning: #f0c76a;
    --warning-tint: #382c10;
    --error: #f59c8a;
    --error-tint: #3d1d17;
  }
}
