export function hasThreshold({ requiredCount, isArchived }) {
  return requiredCount > 0 && !isArchived;
}
