/** A listing at its owner's home, so that it stands in the test's own town. */
export function addListing(owner, fields = {}) {
  return owner.call('POST', '/businesses', {
    name: 'Suds & Snouts',
    category: 'groomer',
    address: '14 Market Street',
    phone: '+442079460000',
    hours: 'Mon–Fri 9:00–17:00',
    description: 'Baths and trims.',
    ...owner.at,
    ...fields,
  });
}
