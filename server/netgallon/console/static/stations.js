for (const button of document.querySelectorAll('button[data-lat]')) {
  button.addEventListener('click', () => {
    const { lat, lng } = button.closest('article').querySelector('form').elements;
    lat.value = button.dataset.lat;
    lng.value = button.dataset.lng;
    lat.focus();
  });
}
