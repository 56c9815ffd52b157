/** The zones that the picker names. The phone's own zone is offered as well. */
export const namedTimeZones = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Halifax',
  'America/Puerto_Rico',
] as const;
