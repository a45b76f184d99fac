import assert from 'node:assert/strict';
import { test } from 'node:test';
import { html } from './html.js';
import { printPage } from './printPage.js';
import { heading, pair, qr, slip, table } from './slip.js';
import { slipHtml } from './slipHtml.js';
import { whatsAppLink } from './whatsAppLink.js';

test('the html tag escapes values, and keeps its own results', () => {
  const bold = (words) => html`<b>${words}</b>`;
  assert.equal(String(bold([bold('a&b'), '<i>', false, null, 0])), '<b><b>a&amp;b</b>&lt;i&gt;0</b>');
});

test('what users typed stays text in a page', () => {
  const typed = '</title><img src="x">';
  const body = slipHtml(
    slip(heading(typed), pair(typed, typed), table([typed], [[typed]]), qr(typed, typed)),
  );
  const page = printPage({ title: typed, language: 'en', body });
  assert.doesNotMatch(page, /<img/);
  assert.equal(page.split('&lt;img').length - 1, 7);
});

test('a WhatsApp link carries the whole text, with or without a number', () => {
  const text = 'चाय & 50% #1\n₹48';
  const link = new URL(whatsAppLink({ phone: '+919198765432', text }));
  assert.equal(link.origin + link.pathname, 'https://wa.me/919198765432');
  assert.equal(link.searchParams.get('text'), text);
  assert.equal(whatsAppLink({ phone: null, text: 'Hi' }), 'https://wa.me/?text=Hi');
});
