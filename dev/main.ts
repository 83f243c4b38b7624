import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { loadFonts } from './loadFonts';

await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), loadFonts()]);

// Skia binds to CanvasKit when it is imported, so the app is imported only now.
const { startPreview } = await import('./startPreview');
await startPreview(new URLSearchParams(location.search));
