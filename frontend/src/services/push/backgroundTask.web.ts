// A closed browser tab runs nothing.
export {};
