const { expect, test } = require('./support/fixtures');

test.beforeEach(async ({ app }) => {
  const { id: houseId } = await app.callService('createHouse', { name: 'Plot 27' });
  const contact = { houseId, name: 'Marutham Cements', kind: 'CementAndSteelDealer', phone: '098765 43210' };
  const { id: contactId } = await app.callService('createContact', contact);
  await app.callService('createPurchase', { houseId, contactId, category: 'Cement', amountPaise: 8200000 });
  await app.navigate('ContactList', { houseId });
});

test('calls, opens WhatsApp and sends the statement, and says when WhatsApp is missing', async ({ app, page }) => {
  await app.pressButton('Call Marutham Cements');
  await app.pressButton('WhatsApp Marutham Cements');
  await app.pressButton(/^Marutham Cements.*₹82,000 owed/);
  await app.pressButton('Send statement');
  const [callUrl, chatUrl, statementUrl] = await app.listDeviceEvents('link');
  expect([callUrl, chatUrl]).toEqual(['tel:+919876543210', 'whatsapp://send?phone=919876543210']);
  expect(new URL(statementUrl).searchParams.get('text')).toContain('+₹82,000 · Balance ₹82,000');

  await app.setDevice({ isWhatsAppMissing: true });
  await app.pressButton('WhatsApp');
  await expect(page.getByRole('status')).toContainText('WhatsApp is not installed');
});

test('warns of an unusable and of a repeated number, then merges and archives', async ({ app }) => {
  await app.pressButton('Add contact');
  await app.fillInput('Name', 'Cement shop');
  await app.fillInput('Phone', '98765 4321');
  await app.pressButton('Save');
  await expect(app.dialog).toContainText('Enter a 10-digit mobile number');
  await app.pressButton('Change it');
  await app.fillInput('Phone', '+91 98765-43210');
  await app.pressButton('Save');
  await expect(app.dialog).toContainText('Marutham Cements already has this number');
  await app.pressButton('Save anyway');

  await app.pressButton('Search contacts');
  await app.fillInput(/^Search names/, 'tmt');
  await expect(app.getButton(/^Cement shop/)).toHaveCount(0);
  await app.pressButton(/^Marutham Cements/);
  await app.pressButton('More actions');
  await app.pressButton('Merge with another contact');
  await app.pressButton('Cement shop');
  await app.pressButton('Merge');
  await expect(app.getControl('heading', 'Cement shop')).toBeVisible();
  await expect(app.getControl('group', 'Due now: ₹82,000')).toBeVisible();

  await app.pressButton('Edit contact');
  await app.pressButton('Delete or archive contact');
  await app.pressButton('Archive');
  await expect(app.content).toContainText('ArchivedCement shop₹82,000 owed');
});

test('shares the statement of a contact as a PDF', async ({ app, page }) => {
  await app.pressButton(/^Marutham Cements/);
  await app.pressButton('PDF');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share')]);
  expect(download.suggestedFilename()).toMatch(/Marutham Cements.*\.pdf$/);
});
