import { fireEvent, render, screen } from '@testing-library/react-native';
import { wallAr } from '@/services/wall-ar';
import { createPaintMaterial } from '@/utils/wall-preview/create-paint-material';

jest.mock('@/modules/wall-ar', () => ({ wallArModule: null, NativeWallArView: 'WallAr' }));

function renderView(onWallCountChange = jest.fn()) {
  const material = createPaintMaterial('#2F3D4C', 'gloss');
  render(
    <wallAr.View
      material={material}
      isActive={false}
      onWallCountChange={onWallCountChange}
      onError={jest.fn()}
    />,
  );
}

it('is unsupported without the native module', () => {
  expect(wallAr.isSupported()).toBe(false);
});

it('passes the material and the paused state to the native view', () => {
  renderView();

  expect(screen.root.props).toMatchObject({
    paintColor: '#2F3D4C',
    roughness: 0.16,
    isActive: false,
  });
});

it('unwraps the wall count from the native event', () => {
  const onWallCountChange = jest.fn();
  renderView(onWallCountChange);

  fireEvent(screen.root, 'wallCountChange', { nativeEvent: { wallCount: 3 } });

  expect(onWallCountChange).toHaveBeenCalledWith(3);
});
