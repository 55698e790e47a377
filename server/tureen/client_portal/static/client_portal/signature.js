const PIXELS_PER_CSS_PIXEL = 2;
const STROKE_WIDTH = 2.5;

const form = document.getElementById('signature-form');
const fieldset = document.getElementById('signature-input');
const canvas = fieldset.querySelector('canvas');
const context = canvas.getContext('2d');
const { signer_name: nameInput, method: methodInputs, drawing: drawingInput } = form.elements;

/** Setting the size of a canvas also clears it and resets its context. */
function resetCanvas() {
  canvas.width = canvas.clientWidth * PIXELS_PER_CSS_PIXEL;
  canvas.height = canvas.clientHeight * PIXELS_PER_CSS_PIXEL;
  context.lineWidth = STROKE_WIDTH * PIXELS_PER_CSS_PIXEL;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  drawingInput.value = '';
}

function startStroke(event) {
  if (!drawingInput.value) {
    resetCanvas();
  }
  canvas.setPointerCapture(event.pointerId);
  context.beginPath();
  extendStroke(event);
}

function extendStroke({ pointerId, offsetX, offsetY }) {
  if (canvas.hasPointerCapture(pointerId)) {
    context.lineTo((offsetX * canvas.width) / canvas.clientWidth, (offsetY * canvas.height) / canvas.clientHeight);
    context.stroke();
  }
}

function finishStroke() {
  drawingInput.value = canvas.toDataURL();
}

function showTypedName() {
  fieldset.querySelector('output').value = nameInput.value;
}

canvas.addEventListener('pointerdown', startStroke);
canvas.addEventListener('pointermove', extendStroke);
canvas.addEventListener('pointerup', finishStroke);
fieldset.querySelector('button').addEventListener('click', resetCanvas);
nameInput.addEventListener('input', showTypedName);

fieldset.hidden = false;
methodInputs.value = form.dataset.initialMethod;
resetCanvas();
showTypedName();
