// Adds the global setTimeZone(timeZone). A test cannot set TZ itself, because Jest gives it a copy of process.env.
const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Asia/Kolkata';

function setTimeZone(timeZone = DEFAULT_TIME_ZONE) {
  process.env.TZ = timeZone;
}

module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone();
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone();
  }
};
