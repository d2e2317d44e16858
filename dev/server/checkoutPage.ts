import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  PENDING_DURATION_SECONDS,
  SANDBOX_PRICE,
  type CheckoutOutcome,
  type CheckoutReply,
} from './checkoutRepository';

const STYLESHEET = readFileSync(path.join(__dirname, 'checkoutPage.css'), 'utf8');
const CLOCK_ICON = '<circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>';

const RESULTS: Record<CheckoutOutcome, { title: string; icon: string }> = {
  purchased: { title: 'Zahlung erfolgreich', icon: '<path d="m4 13 5 5L20 7"/>' },
  pending: { title: 'Zahlung ausstehend', icon: CLOCK_ICON },
  deferred: { title: 'Freigabe ausstehend', icon: CLOCK_ICON },
  cancelled: { title: 'Kauf abgebrochen', icon: '<path d="m6 6 12 12M18 6 6 18"/>' },
};

const CHECKOUT_FORM = `
  <section class="introduction">
    <h1>Kauf bestätigen</h1>
    <p>Das ist ein Testkauf. Es wird kein Geld abgebucht.</p>
  </section>
  <section class="card">
    <strong>Vierfeld Vollversion</strong>
    <p>Kurs, 1.000 Fragen, alle Simulationen und Praxisteil</p>
    <p class="total">Einmalig, kein Abo <span class="price">${SANDBOX_PRICE}</span></p>
  </section>
  <form method="post">
    <p class="hint">Eine ausstehende Zahlung oder Freigabe geht nach ${PENDING_DURATION_SECONDS} Sekunden ein.</p>
    <button name="outcome" value="purchased" class="primary">Bezahlen</button>
    <button name="outcome" value="pending">Zahlung ausstehend</button>
    <button name="outcome" value="deferred">Freigabe ausstehend</button>
    <button name="outcome" value="cancelled" class="plain">Abbrechen</button>
  </form>`;

function renderResult(outcome: CheckoutOutcome): string {
  const { title, icon } = RESULTS[outcome];
  return `
    <section class="result ${outcome}" role="status">
      <svg viewBox="0 0 24 24" aria-hidden="true">${icon}</svg>
      <h1>${title}</h1>
      <p>Du kannst zur App zurückkehren.</p>
    </section>
    <script>setTimeout(() => window.close(), 800);</script>`;
}

export function renderCheckoutPage(status: CheckoutReply['status']): string {
  return `<!doctype html>
    <html lang="de">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Testkauf · Vierfeld</title>
        <link rel="icon" href="data:,">
        <style>${STYLESHEET}</style>
      </head>
      <body>
        <main>
          <header>
            <svg width="28" height="28" aria-hidden="true">
              <rect width="13" height="13" rx="4" fill="#5ab0ff"/>
              <rect x="15" width="13" height="13" rx="4" fill="#3ed0c0"/>
              <rect y="15" width="13" height="13" rx="4" fill="#ffc857"/>
              <circle cx="21.5" cy="21.5" r="6.5" fill="#ff7fae"/>
            </svg>
            <strong>Vierfeld</strong>
            <span class="badge">Sandbox</span>
          </header>
          ${status === 'open' ? CHECKOUT_FORM : renderResult(status)}
        </main>
      </body>
    </html>`;
}
