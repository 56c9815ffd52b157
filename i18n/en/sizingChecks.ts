export const sizingChecks = {
  title: 'Checks',
  failedCount_one: '{{count}} warning',
  failedCount_other: '{{count}} warnings',
  casing: {
    passed: { title: 'Fits the casing', detail: '{{diameter}} in pump, {{casing}} in casing' },
    failed: {
      title: 'Too wide for the casing',
      detail: '{{diameter}} in pump, {{casing}} in casing',
    },
    skipped: { title: 'Casing not checked', detail: 'Enter the casing under More details' },
    remedy: 'The casing needs a slimmer pump.',
  },
  submergence: {
    passed: {
      title: 'Stays under water',
      detail: 'Set at {{pumpSet}} ft, pumping level {{level}} ft',
    },
    failed: {
      title: 'Water drops below the pump',
      detail: 'Set at {{pumpSet}} ft, pumping level {{level}} ft',
    },
    skipped: {
      title: 'Pump depth not checked',
      detail: 'Enter where it is set under More details',
    },
    remedy: 'Set the pump deeper than the pumping level.',
  },
  cutOut: {
    passed: { title: 'Reaches cut-out pressure', detail: 'Shuts off at {{cutOut}} psi' },
    failed: {
      title: 'Can’t reach cut-out',
      detail: 'Its curve never makes {{cutOut}} psi at this depth, so it may not shut off',
    },
    skipped: { title: 'Cut-out not checked', detail: 'Enter the switch under More details' },
    remedy: 'Use a lower switch setting.',
  },
  yield: {
    passed: { title: 'Well can keep up', detail: 'Yield is {{yield}} gpm' },
    failed: {
      title: 'Pumps more than the well yields',
      detail: 'Draws {{flow}} gpm, and the yield is {{yield}} gpm',
    },
    skipped: { title: 'Yield not checked', detail: 'Enter the yield under More details' },
    remedy: 'Size for a flow below the well’s yield, or add storage.',
  },
  runout: {
    passed: { title: 'Stays on its curve', detail: 'Under {{maxFlow}} gpm even at static level' },
    failed: {
      title: 'Runs off its curve at static level',
      detail: 'Starts above its {{maxFlow}} gpm limit, which can damage it',
    },
    skipped: {
      title: 'Static level not checked',
      detail: 'Enter the static level under More details',
    },
    remedy: 'A flow control valve would keep the pump on its curve.',
  },
  bestFlow: {
    near: { title: 'Runs near its best flow', detail: 'Best near {{bestFlow}} gpm' },
    below: {
      title: 'Oversized: runs best near {{bestFlow}} gpm',
      detail: '{{dutyFlow}} gpm is under 70% of its best flow',
    },
    above: {
      title: 'Undersized: runs best near {{bestFlow}} gpm',
      detail: '{{dutyFlow}} gpm is over 120% of its best flow',
    },
    remedy: 'Look for a pump that is rated nearer this flow.',
  },
  velocity: {
    passed: {
      title: 'Pipe is large enough',
      detail: '{{velocity}} ft/s, and the limit is {{maxVelocity}}',
    },
    failed: {
      title: 'Water moves too fast in the pipe',
      detail: '{{velocity}} ft/s is over {{maxVelocity}}. Go up a pipe size',
    },
    remedy: 'Go up a pipe size.',
  },
};
