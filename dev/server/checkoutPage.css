:root {
  color-scheme: dark;
  --background: #0f0f14;
  --surface: #1a1a24;
  --surface-raised: #232332;
  --border: #2a2a3c;
  --text: #ffffff;
  --text-subdued: #b8b8d0;
  --primary: #5f55f2;
  --primary-text: #a39eff;
  --success: #5bd08a;
  --success-background: #15281f;
  --warning: #ffb04a;
  --warning-background: #2c2212;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/22px Inter,
    system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 440px;
  min-height: min(100dvh, 900px);
  margin: 0 auto;
  padding: 24px 16px;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}

h1 {
  font-size: 28px;
  font-weight: 800;
  line-height: 34px;
}

strong {
  font-size: 17px;
  font-weight: 600;
  line-height: 24px;
}

p {
  color: var(--text-subdued);
}

form {
  display: grid;
  gap: 12px;
  margin-top: auto;
}

button {
  min-height: 52px;
  border: 0;
  border-radius: 14px;
  background: var(--surface-raised);
  color: var(--text);
  font: inherit;
  font-size: 17px;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

button.primary {
  background: var(--primary);
}

button.plain {
  background: none;
  color: var(--primary-text);
}

.badge {
  margin-left: auto;
  padding: 4px 12px;
  border-radius: 12px;
  background: var(--warning-background);
  color: var(--warning);
  font-size: 11px;
  font-weight: 800;
  line-height: 16px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.introduction {
  display: grid;
  gap: 8px;
  margin-top: 16px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.total {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.price {
  color: var(--text);
  font-size: 22px;
  font-weight: 800;
  line-height: 28px;
}

.hint {
  text-wrap: balance;
  font-size: 13px;
  line-height: 18px;
  text-align: center;
}

.result {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: auto 0;
  padding-bottom: 64px;
  text-align: center;
}

.result svg {
  width: 80px;
  height: 80px;
  margin-bottom: 16px;
  padding: 20px;
  border-radius: 50%;
  background: var(--surface-raised);
  fill: none;
  stroke: var(--text-subdued);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.result.purchased svg {
  background: var(--success-background);
  stroke: var(--success);
}

.result.pending svg,
.result.deferred svg {
  background: var(--warning-background);
  stroke: var(--warning);
}
