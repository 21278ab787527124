/** Clones `<template id="<name>-template">` and fills its `data-text` elements from `texts`. */
export function cloneTemplate(name, texts = {}) {
  const { content } = document.getElementById(`${name}-template`);
  const element = document.importNode(content.firstElementChild, true);
  for (const textElement of element.querySelectorAll('[data-text]')) {
    textElement.textContent = texts[textElement.dataset.text];
  }
  return element;
}

export function setIcon(element, iconName) {
  element.querySelector('use').setAttribute('href', `#${iconName}`);
}

export function showScreen(element) {
  document.querySelector('main').replaceChildren(element);
}
