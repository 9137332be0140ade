import '@fontsource-variable/inter/index.css';
import './styles.css';

import {createClient} from '@ustapad/core/data/client';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';

import {InsecurePage} from '@/layout/InsecurePage';
import {browserLocale} from '@services/browserInfo';
import {createBrowserPlatform} from '@services/browserPlatform';
import {App} from './App';

const root = createRoot(document.getElementById('root') as HTMLElement);

// Browsers offer Web Locks and random ids only over HTTPS or on localhost.
if (window.isSecureContext) {
  root.render(
    <StrictMode>
      <App client={createClient(createBrowserPlatform())} />
    </StrictMode>,
  );
} else {
  root.render(<InsecurePage language={browserLocale().language} />);
}
