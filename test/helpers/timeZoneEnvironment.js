const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in the zone of its `@time-zone` pragma. Test code sees only a copy of `env`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas['time-zone'];
  }

  async teardown() {
    process.env.TZ = this.previousZone;
    await super.teardown();
  }
};
