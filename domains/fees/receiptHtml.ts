import type { FeeCollection } from '@/core/api/generated/endpoints';
import { formatDate } from '@/core/format/dates';
import { lightColors } from '@/tokens/colors';

import { isReceiptVoid } from './feeRules';
import { feeModeLabels } from './wording';

// A void receipt with 60-character names fits expo-print's default page of 612 × 792.
const styleSheet = `
  @page { margin: 0; }
  body { margin: 0; padding: 44px 52px 0; font: 14px/1.45 -apple-system, Roboto, sans-serif; color: ${lightColors.text};
    -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 28px; padding-bottom: 16px;
    border-bottom: 3px solid ${lightColors.primary}; }
  h1 { margin: 0; font-size: 22px; line-height: 1.2; }
  h1, td, .void { overflow-wrap: anywhere; }
  p { margin: 0; }
  th, .muted { color: ${lightColors.muted}; font-weight: normal; }
  .number { text-align: right; white-space: nowrap; }
  .number strong { font: bold 17px Menlo, monospace; }
  .total { margin: 20px 0 12px; padding: 16px 20px; border-radius: 14px; background: ${lightColors.primaryTint}; }
  .total strong { font-size: 36px; line-height: 1.2; color: ${lightColors.primary}; }
  .void { margin-top: 20px; padding: 10px 18px; border: 2px solid; border-radius: 14px;
    color: ${lightColors.danger}; font-weight: bold; }
  .void + .total { margin-top: 12px; background: ${lightColors.fill}; }
  .void + .total strong { color: ${lightColors.muted}; text-decoration: line-through; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 8px 0; border-bottom: 1px solid ${lightColors.border}; text-align: left; vertical-align: top; }
  th { width: 30%; }
  td { font-weight: 600; }
  .signature { width: 200px; margin: 64px 0 0 auto; padding-top: 6px; border-top: 1px solid; text-align: center; }`;

function escapeHtml(text: string) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The lines of a receipt, on screen and on paper. Empty ones are left out. */
export function listReceiptDetails(receipt: FeeCollection) {
  return [
    { label: 'Student', value: receipt.studentName },
    { label: 'Admission no.', value: receipt.admissionNo },
    { label: 'Section', value: receipt.sectionLabel },
    { label: 'Academic year', value: receipt.academicYear },
    { label: 'Date', value: formatDate(receipt.date, 'd MMMM yyyy') },
    { label: 'Payment mode', value: feeModeLabels[receipt.mode] },
    { label: 'Reference', value: receipt.reference },
    { label: 'Collected by', value: receipt.collectedByName },
  ].filter(({ value }) => value);
}

/** The page that is printed or shared as a PDF. It loads no external resource. */
export function buildReceiptHtml(receipt: FeeCollection, institutionName: string, amountText: string) {
  const rows = listReceiptDetails(receipt).map(
    ({ label, value }) => `<tr><th>${label}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  const voidBanner = isReceiptVoid(receipt) ? `<p class="void">VOID: ${escapeHtml(receipt.voidReason)}</p>` : '';
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Receipt ${escapeHtml(receipt.receiptNo)}</title>
    <style>${styleSheet}</style>
  </head>
  <body>
    <header>
      <h1>${escapeHtml(institutionName)}</h1>
      <p class="number"><span class="muted">Fee receipt</span><br><strong>${escapeHtml(receipt.receiptNo)}</strong></p>
    </header>
    ${voidBanner}
    <p class="total"><span class="muted">Amount received</span><br><strong>${escapeHtml(amountText)}</strong></p>
    <table>${rows.join('')}</table>
    <p class="signature muted">Signature</p>
  </body>
</html>`;
}
