export { prepareEmptyDatabase as default } from "@testing/freshServer";
