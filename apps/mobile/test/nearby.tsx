import { RADII_KM } from '@dos/core/api/nearby';
import { fireEvent, screen } from '@testing-library/react-native';
import { NearbyMap } from '@/components/nearby/NearbyMap';
import { NearbySheet } from '@/components/nearby/sheets/NearbySheet';
import { AccountContext, useAccountQuery } from '@/hooks/account/use-account';
import { NearbyScreen } from '@/screens/nearby/NearbyScreen';
import { neighbour, pageOf } from './neighbours';

/** The tab as the app shows it, following the account as it changes. */
export function Nearby(props) {
  return (
    <AccountContext value={useAccountQuery().data}>
      <NearbyScreen {...props} {...{ NearbySheet, NearbyMap }} />
    </AccountContext>
  );
}

export const button = (name) => screen.findByRole('button', { name });
export const press = async (name) => fireEvent.press(await button(name));

export const countsOf = (...counts) =>
  pageOf(...RADII_KM.map((radiusKm, index) => ({ radiusKm, count: counts[index] })));

export const ownDog = (number, name, changes = {}) => ({
  ...neighbour(number, name, changes),
  role: 'owner',
  isHidden: false,
  isShared: false,
  createdAt: '2027-01-01T00:00:00.000Z',
});
