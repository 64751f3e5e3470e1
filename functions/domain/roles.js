const ROLES_BY_RANK = ['agent', 'supervisor', 'admin'];

export function hasMinimumRole(role, minimumRole) {
  const minimumRank = ROLES_BY_RANK.indexOf(minimumRole);
  if (minimumRank === -1) {
    throw new RangeError(`Unknown minimumRole ${minimumRole}`);
  }
  return ROLES_BY_RANK.indexOf(role) >= minimumRank;
}
