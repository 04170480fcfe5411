// @types/node-forge describes the whole package. Its modules attach themselves to this one object.
declare module 'node-forge/lib/forge' {
  import forge from 'node-forge';

  export default forge;
}
