/** Makes people and nights on the real server, past the app and its network. */
import { randomUUID } from 'node:crypto';
import { addDays, wallClock } from '@ventmon/core';
import { create } from 'axios';

export const PASSWORD = 'quiet harbour lantern';
export const daysAgo = (days) => addDays(wallClock('Europe/Madrid')(new Date()).date, -days);

const client = create({ baseURL: `${process.env.EXPO_PUBLIC_SERVER_URL}/api`, adapter: 'http' });
const login = async (email) => (await client.post('/auth/login', { email, password: PASSWORD })).data;
let admin;

export async function asAdmin(method, url, data) {
  admin ??= await login('first.admin@clinic.example');
  return (
    await client.request({ method, url, data, headers: { authorization: `Bearer ${admin.accessToken}` } })
  ).data;
}

async function addUser(details) {
  const name = randomUUID().slice(0, 8);
  const created = await asAdmin('post', '/admin/users', {
    fullName: `Synthetic ${name}`,
    email: `${name}@clinic.example`,
    ...details,
  });
  await client.post('/auth/reset', { token: created.setupToken, password: PASSWORD });
  return { ...created, newSession: () => login(created.user.email) };
}

export const addClinician = (details) => addUser({ role: 'clinician', ...details });

/** `nights` holds, by days ago, what differs from an ordinary night. */
export async function addPatient({ clinician, nights = {}, ...details } = {}) {
  const serial = randomUUID().slice(0, 13).toUpperCase();
  const created = await addUser({
    role: 'patient',
    patient: { mrn: `M-${serial}`, dateOfBirth: '1950-03-01' },
    ...details,
  });
  const { id } = created.patient;
  await asAdmin('put', `/admin/patients/${id}/links`, {
    clinicianIds: clinician ? [clinician.user.id] : [],
    deviceSerial: serial,
  });
  const ordinary = {
    serial,
    usageMin: 412,
    leakMedian: 8.5,
    leak95: 19.2,
    ahi: 2.1,
    vt: 480,
    rr: 16,
    mv: 7.7,
  };
  await asAdmin(
    'post',
    '/import',
    Object.entries(nights).map(([ago, changes]) => ({ ...ordinary, date: daysAgo(ago), ...changes })),
  );
  return { ...created, id, serial };
}
