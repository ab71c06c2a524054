/** Road surfaces that have a specular layer. Shared by the artwork generator and the scene. */
const GLOSSY_SURFACES = ['wet', 'localIce', 'moderateIce', 'blackIce', 'glazedSnow'] as const;

export function isGlossySurface(surface: string): surface is (typeof GLOSSY_SURFACES)[number] {
  return (GLOSSY_SURFACES as readonly string[]).includes(surface);
}
