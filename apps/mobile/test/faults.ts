const faults = [];

/** Fails the running test even if the app catches the error that this returns. */
export function failTest(message) {
  const fault = new Error(message);
  faults.push(fault);
  return fault;
}

export function throwFaults() {
  const [first] = faults.splice(0);
  if (first) throw first;
}
