import { KM_PER_DEGREE } from '@dos/core/places/distance';
import sharp from 'sharp';

let phonesIssued = 0;

/** From the range that the UK reserves for fiction. */
export function newPhone() {
  return `+447700900${String(phonesIssued++).padStart(3, '0')}`;
}

export function northOf({ lat, lng }, km) {
  return { lat: lat + km / KM_PER_DEGREE, lng };
}

export function jpeg({ colour = '#c98b4b', width = 800, height = 600 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

/** Gives the user's token, and `call` to make requests as them. */
export async function signIn(backend, phone) {
  let token;
  async function call(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(backend.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  await call('POST', '/auth/code', { phone });
  const verified = await call('POST', '/auth/verify', {
    phone,
    code: await backend.codeFor(phone),
  });
  token = verified.token;
  return { id: verified.user.id, phone, token, call };
}

/** Makes an account over HTTP, to arrange what a test then does on the screens. */
export async function signUp(backend, { name, at, phone = newPhone() }) {
  const { id, token, call } = await signIn(backend, phone);
  await call('PATCH', '/me', {
    displayName: name,
    approxLat: at.lat,
    approxLng: at.lng,
  });

  const user = {
    id,
    name,
    phone,
    token,
    at,
    call,
    addDog: (fields = {}) =>
      call('POST', '/dogs', {
        name: 'Rex',
        breed: 'beagle',
        birthDate: '2020-07-22',
        sex: 'male',
        size: 'M',
        ...fields,
      }),
    async uploadPhoto(bytes) {
      const form = new FormData();
      form.append('file', new Blob([bytes ?? (await jpeg())]), 'photo.jpg');
      return (await call('POST', '/media', form)).url;
    },
    /** Returns the accepted friendship. `dog` is the other user's, and is added if not given. */
    async befriend(other, dog) {
      const viaDogId = (dog ?? (await other.addDog())).id;
      const request = await call('POST', '/friendships', { viaDogId });
      return other.call('POST', `/friendships/${request.id}/accept`);
    },
  };
  return user;
}
