import countBy from 'lodash/countBy.js';

const identityOf = ({ name, phone }) => (phone ? `phone ${phone}` : `name ${name.trim().toLowerCase()}`);

// The ids of customers who may be one person added on two offline devices: they share a phone number,
// or a name with no number to tell them apart.
export function twinIds(customers) {
  const counts = countBy(customers, identityOf);
  return new Set(customers.filter((customer) => counts[identityOf(customer)] > 1).map(({ id }) => id));
}
