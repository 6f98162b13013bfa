:root {
  color-scheme: light dark;
  --background: #f5f6fa;
  --card: #ffffff;
  --fill: #eceef5;
  --text: #131629;
  --muted: #5f6579;
  --primary: #4640de;
  --primary-fill: #4640de;
  --danger: #c22121;
  --success: #13753a;
  --success-tint: #e3f6ea;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0c12;
    --card: #181a23;
    --fill: #252836;
    --text: #f5f6fa;
    --muted: #a0a5b8;
    --primary: #9c98ff;
    --primary-fill: #4f49e6;
    --danger: #ff8585;
    --success: #4fd587;
    --success-tint: #12301f;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.45 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  max-width: 440px;
  margin: 0 auto;
  padding: 9vh 20px 40px;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 36px;
  font-size: 1.375rem;
  font-weight: 800;
}
header svg {
  width: 48px;
  height: 48px;
  border-radius: 13px;
}
h1 {
  margin-bottom: 8px;
  font-size: 2rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.02em;
  outline: none;
}
h2 {
  font-size: 1rem;
  font-weight: 800;
}
p {
  color: var(--muted);
}
p + h2 {
  margin-top: 16px;
}
strong {
  color: var(--text);
}
.card {
  margin-top: 24px;
  padding: 20px;
  border-radius: 24px;
  background: var(--card);
}
label {
  display: block;
  margin-bottom: 6px;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 0;
  border-radius: 14px;
  background: var(--fill);
  color: inherit;
  font: inherit;
}
input[readonly] {
  margin-bottom: 16px;
  color: var(--muted);
}
input:focus-visible,
button:focus-visible,
a:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
input[aria-invalid='true'] {
  outline: 2px solid var(--danger);
}
button {
  border: 0;
  background: none;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:active,
button:disabled,
a:active {
  opacity: 0.7;
}
.password {
  position: relative;
}
.password input {
  padding-right: 72px;
}
#reveal {
  position: absolute;
  inset: 0 0 0 auto;
  width: 68px;
  color: var(--primary);
}
.hint,
.error {
  margin-top: 8px;
  font-size: 0.8125rem;
}
.error {
  color: var(--danger);
  font-weight: 700;
}
#submit,
a {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 54px;
  margin-top: 20px;
  border-radius: 16px;
  background: var(--primary-fill);
  color: #ffffff;
  font-weight: 700;
  text-decoration: none;
}
.check {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 16px;
  border-radius: 50%;
  background: var(--success-tint);
  color: var(--success);
  font-size: 1.75rem;
  font-weight: 800;
}
