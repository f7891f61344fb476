import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import fs from 'node:fs';
import { expect, test } from 'vitest';

import { FONT_PATH } from '../../../companion/canvas/fontPath';
import { createSkiaPainter } from '../../../src/rendering/skiaPainter';
import { createSkiaRasterizer } from '../../../src/rendering/skiaRasterizer';

const BINDING_DIRECTORY = 'node_modules/@shopify/react-native-skia/cpp/api';
const TYPES_BY_ACCESSOR = { Number: 'number', Bool: 'boolean', String: 'string' };
const SHAPE = { color: '#FFFFFF', x: 8, y: 8 };
const EVERY_COMMAND = [
  { ...SHAPE, kind: 'rect', width: 4, height: 4 },
  { ...SHAPE, kind: 'rect', width: 4, height: 4, cornerRadius: 1 },
  { ...SHAPE, kind: 'circle', radius: 4 },
  { ...SHAPE, kind: 'arc', radius: 4, startDeg: 0, sweepDeg: 90, strokeWidth: 1 },
  { ...SHAPE, kind: 'polyline', points: [0, 0, 8, 8], strokeWidth: 1 },
  { ...SHAPE, kind: 'text', text: '1', fontSize: 8, align: 'left' },
];

function assertNativeSignature(className, methodName, callArguments) {
  const header = fs.readFileSync(`${BINDING_DIRECTORY}/${className}.h`, 'utf8');
  expect(header.replace(/\s/g, '').includes(`JSI_EXPORT_FUNC(${className},${methodName})`), methodName).toBe(true);
  const [body = ''] = header.match(new RegExp(`JSI_HOST_FUNCTION\\(${methodName}\\).*?\\n {2}}`, 's')) ?? [];
  for (const [, index, accessor] of body.matchAll(/arguments\[(\d)\]\.(?:as|get)(Number|Bool|String)\(/g)) {
    if (index >= callArguments.length) continue;
    expect(typeof callArguments[index], `${methodName} argument ${index}`).toBe(TYPES_BY_ACCESSOR[accessor]);
  }
}

/** Calls `onCall` for each method call on an object that `target` creates. Both back ends use the same class names. */
function observeCalls(target, onCall) {
  const isHostObject = (value) => value?.constructor?.name.startsWith('JsiSk');
  const observeValue = (value) => (isHostObject(value) ? observeCalls(value, onCall) : value);
  return new Proxy(target, {
    get(_, name) {
      if (name === 'constructor' || typeof target[name] !== 'function') return observeValue(target[name]);
      return (...callArguments) => {
        if (isHostObject(target)) onCall(target.constructor.name, name, callArguments);
        return observeValue(target[name](...callArguments));
      };
    },
  });
}

test("every Skia call fits the phone's C++ binding, which throws where CanvasKit coerces a type", async () => {
  await LoadSkiaWeb();
  const calledNames = [];
  const skia = observeCalls(getSkiaExports().Skia, (className, methodName, callArguments) => {
    calledNames.push(methodName);
    assertNativeSignature(className, methodName, callArguments);
  });
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(fs.readFileSync(FONT_PATH)));
  const rasterizer = createSkiaRasterizer(skia, createSkiaPainter(skia, typeface));
  const surface = rasterizer.createSurface({ width: 16, height: 16 });
  surface.setStaticLayer(EVERY_COMMAND);
  surface.renderPixels([]);
  surface.dispose();
  expect(calledNames).toEqual(expect.arrayContaining(['setSubpixel', 'drawText', 'readPixels']));
});
