import { photoUrl } from '@dos/core/photos';
import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Photo } from './Photo';

const id = '00000000-0000-4000-8000-000000000001';
const url = photoUrl({ id, thumbhash: '3OcRJYB4d3h_iIe-Eg' });

function imageOf(props) {
  render(<Photo size="card" {...props} />);
  return screen.UNSAFE_getByType(Image).props;
}

it('gives the thumbhash in the standard base64 that both phones decode', () => {
  expect(imageOf({ url }).placeholder).toEqual({ thumbhash: '3OcRJYB4d3h/iIe+Eg==' });
});

it('caches a signed photo under one key, however its link changes', () => {
  const keys = ['?s=1', '?s=2', ''].map((query) => imageOf({ url: url + query }).source.cacheKey);
  expect(keys).toEqual([`${id}-card`, `${id}-card`, undefined]);
});

it('shows a file of the phone as it is, cropped around its focal point', () => {
  expect(imageOf({ url: 'file:///documents/1', focus: { x: 0.25, y: 0.6 } })).toMatchObject({
    source: { uri: 'file:///documents/1' },
    placeholder: undefined,
    contentPosition: { left: '0%', top: '70%' },
  });
});
