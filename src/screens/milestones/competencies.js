/** Returns `{ name, members }` for each competency, in entry order. Names ignore case. */
export function groupByCompetency(subcompetencies) {
  const groups = new Map();
  for (const subcompetency of subcompetencies) {
    const key = subcompetency.competency.toLowerCase();
    if (!groups.has(key)) groups.set(key, { name: subcompetency.competency, members: [] });
    groups.get(key).members.push(subcompetency);
  }
  return [...groups.values()];
}
