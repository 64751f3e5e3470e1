export const PRIORITY_ICONS = { low: 'arrow-down', normal: 'remove', high: 'arrow-up', urgent: 'flame' };
