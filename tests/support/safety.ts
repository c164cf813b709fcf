/** Has the office deal with every open incident of these kinds. */
export async function dealWith(world, kinds = ['emergencies', 'reports']) {
  const { safety } = (await world.operator()).api;
  for (const kind of kinds) {
    for (const { id } of (await safety[kind].list({ open: true })).items) {
      await safety[kind].resolve({ id, outcome: 'Phoned Annabel and Winston' });
    }
  }
}
