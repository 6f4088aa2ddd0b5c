// Drives the app in a Playwright page: through its controls, and through `window.plinthbook` for set-up.

const DEFAULT_TIME = '2027-01-07T11:00:00+05:30';
const POINTS_PER_INCH = 72;

/** Resolves to the PDF of html as base64. width and height are in points. */
async function printHtml(context, html, { width, height }) {
  const printPage = await context.newPage();
  try {
    await printPage.setContent(html);
    const pdf = await printPage.pdf({ width: `${width / POINTS_PER_INCH}in`, height: `${height / POINTS_PER_INCH}in` });
    return pdf.toString('base64');
  } finally {
    await printPage.close();
  }
}

exports.createAppDriver = function createAppDriver(page) {
  let printBinding;
  const callAutomation = (methodName, ...parameters) =>
    page.evaluate(([methodName, parameters]) => window.plinthbook[methodName](...parameters), [methodName, parameters]);

  // A string matches the whole accessible name; a regular expression matches part of it.
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });
  const waitUntilReady = () =>
    page.waitForFunction(() => performance.getEntriesByName('splashScreenHidden').length > 0);

  return {
    /** Opens the app with the simulated clock at currentTime. */
    async open(currentTime = DEFAULT_TIME) {
      printBinding ??= page.exposeBinding('printWithChromium', ({ context }, html, paperSize) =>
        printHtml(context, html, paperSize),
      );
      await printBinding;
      // Playwright starts to intercept file choosers some time after the first listener is added.
      page.on('filechooser', () => undefined);
      await page.addInitScript((timeMs) => {
        if (window !== window.top) return;
        localStorage.simulatedDevice ??= JSON.stringify({ clockOffsetMs: timeMs - Date.now() });
      }, new Date(currentTime).getTime());
      await page.goto('/');
      await waitUntilReady();
    },

    async reload() {
      await page.reload();
      await waitUntilReady();
    },

    /** Opens a route of the root stack. */
    async navigate(routeName, params) {
      await page.waitForFunction(() => window.plinthbook.navigationRef.isReady());
      await page.evaluate((route) => window.plinthbook.navigationRef.navigate(...route), [routeName, params]);
    },

    callService: (serviceName, ...parameters) => callAutomation('callService', serviceName, ...parameters),
    loadDemoData: (options) => callAutomation('loadDemoData', options),
    setDevice: (state) => callAutomation('setDevice', state),
    getDevice: () => callAutomation('getDevice'),
    backgroundApp: (durationMs) => callAutomation('backgroundApp', durationMs),

    /** Resolves to the details of the logged device events of the given type, such as `link` or `share`. */
    listDeviceEvents: async (type) =>
      (await callAutomation('getDevice')).events.filter((event) => event.type === type).map((event) => event.detail),

    // The content of the visible screen, and the open dialog or sheet. Covered screens stay mounted but are excluded.
    content: page.getByRole('main'),
    dialog: page.getByRole('dialog'),

    getControl,
    getButton: (name) => getControl('button', name),
    getInput: (name) => getControl('textbox', name).or(getControl('searchbox', name)),
    pressButton: (name) => getControl('button', name).click(),
    selectChip: (name) => getControl('radio', name).click(),
    selectTab: (name) => getControl('tab', name).click(),

    fillInput(name, text) {
      return this.getInput(name).fill(text);
    },

    /** Types dateText into the sheet of the date field with the given label. */
    async setDate(label, dateText) {
      await this.pressButton(new RegExp(`^${label}:`));
      await this.fillInput('Type a date', dateText);
      await this.pressButton('Set');
    },

    /** Presses the button that opens the camera, gallery or file picker, and picks files in it. */
    async chooseFiles(buttonName, files) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), this.pressButton(buttonName)]);
      await fileChooser.setFiles(files);
    },
  };
};
