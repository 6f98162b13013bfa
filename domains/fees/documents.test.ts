import { buildDayBookRows } from './dayBookRows';
import { buildReceiptHtml } from './receiptHtml';

const receipt = {
  receiptNo: 'R-2026-0001',
  studentName: 'Diya Menon',
  admissionNo: '2026-0042',
  sectionLabel: 'B.Sc Physics 1 A',
  academicYear: '2026-27',
  amount: 500,
  date: '2026-06-10',
  mode: 'cash',
  reference: '',
  collectedByName: 'Leela Pillai',
  voidedAt: null,
  voidReason: '',
};
const voidReceipt = { ...receipt, voidedAt: '2026-06-10T05:00:00Z', voidReason: 'Wrong student' };

test.each(['studentName', 'sectionLabel', 'academicYear', 'reference', 'collectedByName', 'voidReason'])(
  'markup in %s stays text on the receipt',
  (field) => {
    const html = buildReceiptHtml({ ...voidReceipt, [field]: '<img src=x>' }, 'Lakeside College', '₹500');

    expect(html).toContain('&#60;img src=x&#62;');
    expect(html).not.toContain('<img');
  },
);

test('markup in the institution’s name stays text on the receipt', () => {
  expect(buildReceiptHtml(receipt, 'Arts & <Science>', '₹500')).toContain('Arts &#38; &#60;Science&#62;');
});

test('a void receipt is printed as void', () => {
  expect(buildReceiptHtml(voidReceipt, 'Lakeside College', '₹500')).toContain('VOID: Wrong student');
});

test('the day book’s Amount column leaves out a void receipt', () => {
  const [header, ...rows] = buildDayBookRows([voidReceipt, { ...receipt, amount: 1500 }]);

  expect(rows.map((row) => row[header.indexOf('Amount')])).toEqual([null, 1500]);
});
