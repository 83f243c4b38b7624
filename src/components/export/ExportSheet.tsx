export function ExportSheet(_props: any) {
  return null;
}
