export function findMemberCheck({ checks }, memberId, checkName) {
  return checks.find((check) => check.memberId === memberId && check.checkName === checkName);
}

export function listReactions({ reactions }, loadCase) {
  return reactions.filter((reaction) => reaction.loadCase === loadCase);
}
