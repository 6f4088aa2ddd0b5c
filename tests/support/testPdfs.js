// PDF files for browser tests. None of them needs a system font.
const { createCipheriv, createHash, randomBytes } = require('node:crypto');
const { PDFDocument, PDFHexString, PDFName, PDFString } = require('pdf-lib');

const FIRST_CHARACTER_CODE = 0x41;

async function toPickedFile(name, pdf) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save({ useObjectStreams: false })) };
}

/** Adds a revision 5 security handler. Its crypt filters are Identity, so only the password check applies. */
function requirePassword(pdf, password) {
  const [validationSalt, keySalt] = [randomBytes(8), randomBytes(8)];
  const hashPassword = (salt) => createHash('sha256').update(password).update(salt).digest();
  const toHexString = (...buffers) => PDFHexString.of(Buffer.concat(buffers).toString('hex'));
  const cipher = createCipheriv('aes-256-cbc', hashPassword(keySalt), Buffer.alloc(16)).setAutoPadding(false);
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    ...{ Filter: 'Standard', V: 5, R: 5, Length: 256, P: -4, CF: {}, StmF: 'Identity', StrF: 'Identity' },
    U: toHexString(hashPassword(validationSalt), validationSalt, keySalt),
    UE: toHexString(cipher.update(randomBytes(32))),
    O: toHexString(randomBytes(48)),
    OE: toHexString(randomBytes(32)),
    Perms: toHexString(randomBytes(16)),
  });
}

/** Adds a script that runs on opening, and covers the first page with a link to url. */
function addActiveContent(pdf, url) {
  pdf.addJavaScript('onOpen', `app.alert('script'); app.launchURL('${url}');`);
  const link = { Subtype: 'Link', Rect: [0, 0, 595, 842], A: { S: 'URI', URI: PDFString.of(url) } };
  pdf.getPage(0).node.addAnnot(pdf.context.register(pdf.context.obj(link)));
}

/** Resolves to a file for `app.chooseFiles` with one page for each of pageTexts. */
exports.createPdfFile = async function createPdfFile(name, pageTexts, { password, linkUrl } = {}) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont('Helvetica');
  for (const text of pageTexts) {
    const page = pdf.addPage();
    if (text) page.drawText(text, { font, x: 50, y: 760, size: 16 });
  }
  if (linkUrl) addActiveContent(pdf, linkUrl);
  if (password) requirePassword(pdf, password);
  return toPickedFile(name, pdf);
};

/**
 * Resolves to a one-page file that holds text as PDF writers store Tamil: in drawing order, with a ToUnicode map.
 * The glyphs are Latin letters of a standard font.
 */
exports.createTamilPdfFile = async function createTamilPdfFile(name, text) {
  const characters = [...text.normalize('NFD').replace(/([க-ஹ])([\u0BC6-\u0BC8])/g, '$2$1')];
  const alphabet = [...new Set(characters)];
  const encodeCharacter = (character) => (FIRST_CHARACTER_CODE + alphabet.indexOf(character)).toString(16);
  const mappings = alphabet.map(
    (character) => `<${encodeCharacter(character)}> <${character.charCodeAt(0).toString(16).padStart(4, '0')}>`,
  );

  const pdf = await PDFDocument.create();
  const addStream = (content) => pdf.context.register(pdf.context.stream(content));
  const ToUnicode = addStream(`begincmap 1 begincodespacerange <00> <ff> endcodespacerange
    ${mappings.length} beginbfchar ${mappings.join(' ')} endbfchar endcmap`);
  const font = pdf.context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica', ToUnicode });
  const { node } = pdf.addPage();
  node.setFontDictionary(PDFName.of('F1'), pdf.context.register(font));
  node.addContentStream(addStream(`BT /F1 10 Tf 20 760 Td <${characters.map(encodeCharacter).join('')}> Tj ET`));
  return toPickedFile(name, pdf);
};
