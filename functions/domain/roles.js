/** In ascending order of access. */
export const ROLES = ['agent', 'supervisor', 'admin'];

export function hasMinimumRole(role, minimumRole) {
  const minimumRank = ROLES.indexOf(minimumRole);
  if (minimumRank === -1) {
    throw new RangeError(`Unknown minimumRole ${minimumRole}`);
  }
  return ROLES.indexOf(role) >= minimumRank;
}
