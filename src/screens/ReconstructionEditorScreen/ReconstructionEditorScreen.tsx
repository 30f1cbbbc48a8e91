export function ReconstructionEditorScreen(): null {
  return null;
}
