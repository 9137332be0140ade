import {render, screen, within} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

export type Queries = ReturnType<typeof within>;

// Testing Library sends events only to the tree that it rendered last, so all
// of a test's phones lie side by side in one tree.
const phones = new Map<string, ReactNode>();
let isRendered = false;

function draw(): void {
  const desk = (
    <View>
      {[...phones].map(([id, app]) => (
        <View key={id} testID={id}>
          {app}
        </View>
      ))}
    </View>
  );
  if (isRendered) screen.rerender(desk);
  else render(desk);
  isRendered = true;
}

export function showApp(id: string, app: ReactNode): Queries {
  // The app redraws when a real server answers, which no `act` can enclose.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  phones.set(id, app);
  draw();
  return within(screen.getByTestId(id));
}

export function removeApp(id: string): void {
  phones.delete(id);
  draw();
}

afterEach(() => {
  phones.clear();
  isRendered = false;
});
