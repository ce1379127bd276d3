@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../assets/fonts/JetBrainsMono-Medium.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  /* The build's fallback for light-dark() needs this declaration. */
  color-scheme: light dark;
  --accent: light-dark(#0a6a73, #5ccfd8);
  --card: light-dark(#fff, #1c1c1e);
  --tint: light-dark(#dff1f2, #12353a);
}

body {
  margin: 0;
  background: light-dark(#f2f2f6, #000);
  font: 14px/1.4 Inter-Regular;
}
#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
  border-radius: 8px;
}
button:focus-visible {
  box-shadow: inset 0 0 0 4px var(--card);
}
/* A field has its caret, as on a phone, and a dialog is not a control. */
:is(input:not([type='checkbox']), textarea, [role='dialog']):focus-visible {
  outline: none;
}

.device {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

.panel {
  display: grid;
  gap: 12px;
  width: 250px;
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
}
.panel :is(h1, h2) {
  margin: 0;
  font: 17px Inter-SemiBold;
}
.panel p {
  margin: 0;
}
.panel label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 24px;
}
.panel input {
  accent-color: var(--accent);
}
.panel :is(button, select) {
  width: 100%;
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: var(--tint);
  color: var(--accent);
  font: 14px Inter-SemiBold;
  cursor: pointer;
}
aside.panel {
  display: none;
}

.date {
  position: relative;
  display: flex;
  align-items: center;
  min-height: 44px;
  border-radius: 10px;
}
.date:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
.date input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

/* It grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

.feed {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* A desktop: wide, and worked with a mouse. */
@media (min-width: 1100px) and (pointer: fine),
  (min-width: 1100px) and (pointer: none) {
  body {
    background: light-dark(#dadce1, #101012);
  }
  .device {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 28px;
    box-shadow:
      0 0 0 6px #26262a,
      0 20px 60px #0004;
  }
  aside.panel {
    display: grid;
  }
}
